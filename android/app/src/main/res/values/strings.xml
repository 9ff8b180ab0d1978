<resources>
    <string name="app_name" translatable="false">Mountain Map</string>
</resources>
