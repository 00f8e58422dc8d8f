<resources>
    <string name="app_name">Gallabahi</string>
</resources>
