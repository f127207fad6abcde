<resources>
    <string name="app_name">TodoAMano</string>
</resources>
