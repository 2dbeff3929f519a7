<resources>
    <color name="primary">#F0CFB4</color>
    <color name="surface">#17110D</color>
</resources>
