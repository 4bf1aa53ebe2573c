<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- supportsRtl is off because sequences and chromatograms always run from left to right. -->
    <application
        android:name=".MainApplication"
        android:allowBackup="false"
        android:dataExtractionRules="@xml/data_extraction_rules"
        android:enableOnBackInvokedCallback="false"
        android:fullBackupContent="false"
        android:hasFragileUserData="true"
        android:icon="@mipmap/ic_launcher"
        android:label="@string/app_name"
        android:supportsRtl="false"
        android:theme="@style/AppTheme">

        <activity
            android:name=".MainActivity"
            android:configChanges="keyboard|keyboardHidden|navigation|orientation|screenSize|screenLayout|uiMode|smallestScreenSize|assetsPaths"
            android:exported="true"
            android:launchMode="singleTask"
            android:theme="@style/LaunchTheme"
            android:windowSoftInputMode="adjustResize">

            <intent-filter>
                <action android:name="android.intent.action.MAIN" />
                <category android:name="android.intent.category.LAUNCHER" />
            </intent-filter>

            <!-- Content URIs often have no extension, so files are matched by type alone. -->
            <intent-filter>
                <action android:name="android.intent.action.VIEW" />
                <action android:name="android.intent.action.SEND" />
                <action android:name="android.intent.action.SEND_MULTIPLE" />
                <category android:name="android.intent.category.DEFAULT" />

                <!-- Android's type for an unknown extension: .ab1, .abi, .scf, .fasta, .gb. -->
                <data android:mimeType="application/octet-stream" />
                <data android:mimeType="application/zip" />
                <data android:mimeType="application/x-zip-compressed" />
                <!-- Types that a sender's mail program gives to references. -->
                <data android:mimeType="text/plain" />
                <data android:mimeType="text/x-fasta" />
                <data android:mimeType="chemical/*" />
                <data android:mimeType="application/vnd.dna" />
            </intent-filter>
        </activity>
    </application>
</manifest>
