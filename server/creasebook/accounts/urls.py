from django.urls import path

from creasebook.accounts import views

urlpatterns = [
    path("auth/session", views.SessionView.as_view()),
    path("me", views.ProfileView.as_view()),
]
