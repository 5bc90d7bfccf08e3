<resources>
  <color name="brand">#E4760F</color>
  <color name="background">#FFFFFF</color>
</resources>
