<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/teal</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The sky that the 3D view starts with, so that launching does not flash. -->
        <item name="android:windowBackground">@color/launch_sky</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/launch_sky</item>
    </style>
</resources>
