"""Production entry of the API and of operator commands."""

from dormer.production import create_production_app

app = create_production_app()
