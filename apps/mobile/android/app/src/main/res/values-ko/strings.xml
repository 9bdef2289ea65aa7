<resources>
    <string name="app_name">등산지도 GPS</string>
    <string name="channel_sos">크루 SOS</string>
    <string name="channel_hike_alerts">정상 도착·경로 알림</string>
    <string name="channel_controls">기록 제어</string>
    <string name="channel_updates">크루·모임 소식</string>
</resources>
