"""A new model that refers to a user, directly or through other models, fails here until covered."""

from django.apps import apps
from django.db import models

from bleibe.account_data.export_tables import EXPORT_TABLES, UNEXPORTED_MODELS
from bleibe.accounts.models import User

# The rows that outlast an account, and why each may.
RETAINED_RELATIONS = {
    # The other party keeps the application. `anonymization` erases what it says about the user.
    "applications.Application.seeker",
    # The record of a decision belongs to the user whom it concerns.
    "moderation.Decision.moderator",
    "safety.Report.moderator",
    "safety.Sanction.moderator",
}


def list_relations_to(target_models):
    return [
        field
        for model in apps.get_models(include_auto_created=True)
        for field in model._meta.fields
        if field.related_model in target_models
    ]


def find_models_with_user_data():
    found_models = {User}
    while new_models := {field.model for field in list_relations_to(found_models)} - found_models:
        found_models |= new_models
    return found_models


def test_every_model_with_user_data_is_exported_or_a_stated_exception():
    exported_models = {table.model for table in EXPORT_TABLES}

    assert find_models_with_user_data() - exported_models == set(UNEXPORTED_MODELS)


def test_every_relation_to_a_user_cascades_or_is_a_stated_exception():
    relations = {
        str(field)
        for field in list_relations_to({User})
        if field.remote_field.on_delete is not models.CASCADE
    }

    assert relations == RETAINED_RELATIONS
