from typing import Literal

from flask import Blueprint
from sqlalchemy import select

from evenstep.api import declare_operation
from evenstep.database import db
from evenstep.fields import ApiModel

blueprint = Blueprint("health", __name__)


class HealthResponse(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@declare_operation({200: HealthResponse}, public=True)
def check_health() -> HealthResponse:
    """Check that PostgreSQL answers."""
    db.session.execute(select(1))
    return HealthResponse(status="ok")
