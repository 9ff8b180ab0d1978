<resources>
    <color name="launch_sky">#5F9FDD</color>
    <color name="teal">#008B8B</color>
</resources>
