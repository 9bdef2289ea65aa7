<!-- allowBackup="false" disables cloud backup, but not device transfer on Android 12 and later. -->
<data-extraction-rules>
    <device-transfer>
        <!-- Keystore keys stay on the old device, so these values could not be decrypted. -->
        <exclude domain="file" path="datastore" />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
