<resources>
    <string name="app_name">DoublesBracket</string>
</resources>
