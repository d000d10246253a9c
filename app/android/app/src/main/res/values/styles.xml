<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <!-- Colours the text cursor and the selection handles. -->
        <item name="colorAccent">@color/foreground</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen">
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/logo</item>
        <item name="windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
