from django.apps import AppConfig
from django.urls import register_converter

from bleibe.core.converters import IdConverter


class CoreConfig(AppConfig):
    name = "bleibe.core"

    def ready(self) -> None:
        register_converter(IdConverter, "id")
