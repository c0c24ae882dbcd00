<!-- The values match src/theme/palettes.ts. -->
<resources>
    <color name="app_accent">#2266CC</color>
    <color name="app_background">#F4F5F8</color>
    <color name="ic_launcher_background">#2266CC</color>
</resources>
