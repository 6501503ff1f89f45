<resources>
    <color name="brand">#42A59F</color>
    <color name="launch_background">#E3F7F3</color>
</resources>
