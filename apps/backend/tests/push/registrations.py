TOKEN = "device-token"


def register_token(device, **overrides):
    registration = {
        "token": TOKEN,
        "platform": "ios",
        "timeZone": "UTC",
        "lastScheduledDate": "2027-03-01",
    }
    return device.post("/push-token", json=registration | overrides)
