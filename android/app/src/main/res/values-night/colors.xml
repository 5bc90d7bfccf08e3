<resources>
  <color name="background">#1B1B1C</color>
</resources>
