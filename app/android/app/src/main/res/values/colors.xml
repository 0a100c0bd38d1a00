<resources>
    <color name="brand">#00A950</color>
    <color name="page">#FFFFFF</color>
</resources>
