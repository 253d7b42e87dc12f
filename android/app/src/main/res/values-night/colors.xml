<resources>
    <color name="page">#17100C</color>
    <color name="accent">#F0A46E</color>
</resources>
