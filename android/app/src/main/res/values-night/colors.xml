<resources>
    <color name="app_accent">#7FB0FF</color>
    <color name="app_background">#111111</color>
</resources>
