<resources>
    <color name="primary">#4A2C1D</color>
    <color name="surface">#FBF5EC</color>
    <color name="icon_background">#FBF5EC</color>
</resources>
