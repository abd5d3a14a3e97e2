<resources>
    <string name="app_name">Machikoe</string>
</resources>
