<!-- The dark palette of src/theme. -->
<resources>
    <color name="background">#000000</color>
    <color name="foreground">#FFFFFF</color>
    <color name="accent">#FF6A42</color>
    <bool name="is_light_theme">false</bool>
</resources>
