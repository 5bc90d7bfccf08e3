class RecordingPushGateway:
    pass
