"""Production entry of the Celery worker and scheduler."""

from dormer.production import create_production_app

celery = create_production_app().extensions["celery"]
