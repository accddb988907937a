from porchlight.api.blueprints import create_blueprint

blueprint = create_blueprint("notifications")
