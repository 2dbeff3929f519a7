<resources>
    <string name="app_name">Peaberry</string>
</resources>
