<resources>
    <color name="launch_background">#0B1F1E</color>
</resources>
