from evenstep.app import create_app

__all__ = ["create_app"]
