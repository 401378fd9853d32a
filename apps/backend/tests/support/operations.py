"""A valid request for each API operation, for the tests that cover every route."""

from io import BytesIO

from sqlalchemy import inspect, text

from dev.demo_photos import draw_foot_photo
from dev.routes import fill_demo_account
from evenstep.database import db
from evenstep.openapi import build_document

OPERATIONS = [
    (method.upper(), path) for path, item in build_document()["paths"].items() for method in item
]
PUBLIC_OPERATIONS = [("GET", "/health"), ("POST", "/auth/codes"), ("POST", "/auth/sessions")]
PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if operation not in PUBLIC_OPERATIONS]
