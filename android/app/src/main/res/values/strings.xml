<resources>
  <string name="app_name">Todo a Mano</string>
</resources>
