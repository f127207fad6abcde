<resources>
  <color name="page">#F8FBFE</color>
  <color name="primary">#8A2F0E</color>
  <color name="icon_background">#FF9A62</color>
</resources>
