<resources>
    <string name="app_name">Doubles Bracket</string>
</resources>
