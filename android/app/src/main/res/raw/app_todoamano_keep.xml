<!-- Only JavaScript names the alert icon, so resource shrinking would take it for unused. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
