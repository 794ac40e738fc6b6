<resources>
    <string name="app_name">Divo</string>
</resources>
