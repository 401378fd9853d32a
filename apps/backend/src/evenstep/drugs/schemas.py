from pydantic import Field, RootModel

from evenstep.fields import ApiModel, Text


class DrugQuery(ApiModel):
    q: Text = Field(description="What the user has typed so far.")


class Drug(ApiModel):
    name: str
    rxcui: str | None = Field(description="Null for a name that has no RxNorm concept.")


class DrugList(RootModel[list[Drug]]):
    pass
