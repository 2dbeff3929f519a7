<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/surface" />
    <item>
        <bitmap android:src="@drawable/launch_logo" android:gravity="center" />
    </item>
</layer-list>
