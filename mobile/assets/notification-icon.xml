<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="600"
  android:viewportHeight="600">
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M271 42a46 46 0 0 1 58 0l204 168a46 46 0 0 1 17 36v278a36 36 0 0 1-36 36h-62a16 16 0 0 1-16-16V376a136 136 0 0 0-272 0v168a16 16 0 0 1-16 16H86a36 36 0 0 1-36-36V246a46 46 0 0 1 17-36Z" />
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M304 322c6 58 76 88 76 160a80 78 0 0 1-160 0c0-26 10-48 28-66 2 20 9 32 22 38-10-50-2-98 34-132Z" />
</vector>
