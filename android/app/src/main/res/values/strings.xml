<resources>
  <string name="app_name">Wishfall</string>
</resources>