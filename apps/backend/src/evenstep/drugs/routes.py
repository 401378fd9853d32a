from flask import Blueprint

from evenstep.api import declare_operation
from evenstep.drugs.commands import import_rxnorm
from evenstep.drugs.schemas import DrugList, DrugQuery
from evenstep.drugs.search import drug_index_cache

blueprint = Blueprint("drugs", __name__)
blueprint.cli.add_command(import_rxnorm)


@blueprint.get("/drugs")
@declare_operation({200: DrugList})
def search_drugs(query: DrugQuery) -> DrugList:
    """Return up to 20 names that contain `q`, prefixes first, or else names that resemble it."""
    return DrugList(drug_index_cache.get_value().find_drugs(query.q))
