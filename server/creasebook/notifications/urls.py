from django.urls import path

from creasebook.notifications import views

urlpatterns = [
    path("alerts", views.AlertListView.as_view()),
    path("devices", views.DeviceTokenView.as_view()),
]
