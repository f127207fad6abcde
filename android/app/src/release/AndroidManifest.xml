<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <!-- Records stay on the phone, so the shipped app cannot reach the network at all. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
