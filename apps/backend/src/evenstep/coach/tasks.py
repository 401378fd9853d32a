from celery import shared_task

from evenstep.coach.training import update_keyword_weights


@shared_task
def train_coach() -> None:
    update_keyword_weights()
