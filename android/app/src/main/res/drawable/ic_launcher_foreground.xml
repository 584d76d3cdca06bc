<!-- The paths of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M47.5,31.5h13a6.5,6.5 0,0 1,6.5 6.5v32a6.5,6.5 0,0 1,-6.5 6.5h-13a6.5,6.5 0,0 1,-6.5 -6.5v-32a6.5,6.5 0,0 1,6.5 -6.5z"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="4" />
    <path
        android:pathData="M38,41h32a6.5,6.5 0,0 1,6.5 6.5v13a6.5,6.5 0,0 1,-6.5 6.5h-32a6.5,6.5 0,0 1,-6.5 -6.5v-13a6.5,6.5 0,0 1,6.5 -6.5z"
        android:strokeColor="@color/accent"
        android:strokeWidth="4" />
</vector>
