<resources>
    <!-- From Android 12, the system draws the launch screen. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/surface</item>
        <item name="android:windowSplashScreenAnimatedIcon">@mipmap/ic_launcher_foreground</item>
    </style>
</resources>
