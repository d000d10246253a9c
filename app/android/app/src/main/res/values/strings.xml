<resources>
    <string name="app_name">Akin</string>
</resources>
