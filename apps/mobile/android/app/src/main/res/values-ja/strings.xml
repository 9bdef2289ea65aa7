<resources>
    <string name="app_name">登山地図GPS</string>
    <string name="channel_sos">クルーのSOS</string>
    <string name="channel_hike_alerts">登頂・ルートの通知</string>
    <string name="channel_controls">記録の操作</string>
    <string name="channel_updates">クルー・イベントのお知らせ</string>
</resources>
