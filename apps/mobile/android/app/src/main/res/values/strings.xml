<resources>
    <string name="app_name">Hiking Map</string>
    <string name="channel_sos">Crew SOS</string>
    <string name="channel_hike_alerts">Summit and route alerts</string>
    <string name="channel_controls">Recording controls</string>
    <string name="channel_updates">Crew and meetup updates</string>
</resources>
