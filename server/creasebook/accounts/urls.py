from django.urls import path

from creasebook.accounts import views

# creasebook.account_deletion routes /me, because its DELETE method depends on every other app.
urlpatterns = [
    path("auth/session", views.SessionView.as_view()),
    path("auth/recovery", views.RecoveryView.as_view()),
    path("auth/recovery/verify", views.RecoveryVerificationView.as_view()),
    path("me/credentials", views.CredentialListView.as_view()),
    path("me/credentials/<uuid:pk>", views.CredentialView.as_view()),
    path("me/email", views.EmailChangeView.as_view()),
    path("me/email/verify", views.EmailVerificationView.as_view()),
]
