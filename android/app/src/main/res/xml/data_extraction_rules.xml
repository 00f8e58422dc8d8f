<!--
  From Android 12, allowBackup="false" no longer stops a phone-to-phone copy. The Keystore's keys
  stay behind, so a copied PIN could never be checked. A book moves by sync instead.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
