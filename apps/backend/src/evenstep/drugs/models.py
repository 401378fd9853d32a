from sqlalchemy import Computed
from sqlalchemy.orm import Mapped, mapped_column

from evenstep.database import Base


class DrugName(Base):
    """An ingredient or brand. `is_common` ranks it above the bulk of an RxNorm import."""

    __tablename__ = "drug_names"

    lowercase_name: Mapped[str] = mapped_column(
        Computed("lower(name)", persisted=True), primary_key=True
    )
    name: Mapped[str]
    rxcui: Mapped[str | None]
    is_common: Mapped[bool] = mapped_column(server_default="true")
