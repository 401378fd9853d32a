from evenstep.coach.library import library_cache
from evenstep.coach.models import UrgentAdvice
from tests.support.content import read_shipped_content

MATCHED_QUESTION = "Is beer bad for gout?"
UNMATCHED_QUESTION = "best pizza topping"


def ask_coach(device, question=MATCHED_QUESTION, request_id=None):
    return device.post("/coach", json={"question": question, "requestId": request_id})


def use_free_questions(device, count=3):
    for _ in range(count):
        assert ask_coach(device).json["counted"]


def get_history(device):
    return device.get("/coach/exchanges").json


def answer_question(question):
    return library_cache.get_value().answer_question(question)


def find_advice_id(message):
    ids_by_text = {row["text"]: row["id"] for row in read_shipped_content()[UrgentAdvice]}
    advice = answer_question(message).urgent_advice
    return advice and ids_by_text[advice]
