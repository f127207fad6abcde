<resources>
  <color name="page">#16181B</color>
  <color name="primary">#FFBE9C</color>
</resources>
