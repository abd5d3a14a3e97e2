<resources>
    <string name="app_name">まちこえ</string>
</resources>
