<resources>
    <string name="app_name">ClipPerch</string>
</resources>
