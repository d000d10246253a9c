<!-- The light palette of src/theme. -->
<resources>
    <color name="background">#FFFFFF</color>
    <color name="foreground">#000000</color>
    <color name="accent">#D1350F</color>
    <bool name="is_light_theme">true</bool>
</resources>
