<resources>
    <color name="page">#F7EFE8</color>
    <color name="accent">#9A4718</color>
    <color name="logo_tile">#2B1810</color>
</resources>
